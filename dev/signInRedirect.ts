/** The path of the app's own origin at which the sign-in popup ends. */
export const SIGN_IN_REDIRECT_PATH = '/signed-in';
