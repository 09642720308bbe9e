// Android and browsers stack any number of modals. iOS has its own version of this file.
export { SheetModal as SheetHost } from './sheet-modal';
