export const PHONE_SETUP_PATH = '/api/phone-setup';

/** How a phone gets the app. It is public, and the same for everyone on a server. */
export interface PhoneSetup {
  android_install_url: string | null;
  ios_install_url: string | null;
  /** The web page that offers the install addresses, and opens the app with the server's address. */
  page_url: string;
  /** `page_url` as a QR code. */
  qr_code_svg: string;
}
