/** Changing this value shows the terms again to every user. */
export const TERMS_VERSION = '1.0';
