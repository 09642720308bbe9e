/** The request header with the app's version, such as "1.2.0". */
export const APP_VERSION_HEADER = 'x-app-version';

/** The `code` of the error with which the server answers an app that is too old for it. */
export const UPDATE_REQUIRED_CODE = 'update_required';
