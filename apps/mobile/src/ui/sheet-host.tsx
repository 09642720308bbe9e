// Android stacks any number of modals. iOS and browsers have their own versions of this file.
export { SheetModal as SheetHost } from './sheet-modal';
