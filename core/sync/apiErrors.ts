/** Every error that the API returns. The app shows `message` to the maker as it is. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: "The server couldn't read this request." },
  invalid_reset_code: {
    status: 400,
    message: 'This code is wrong or has expired. Check it, or ask for a new one.',
  },
  invalid_photo: { status: 400, message: "This photo can't be read. Choose a JPEG picture." },
  invalid_receipt: { status: 400, message: "The store didn't confirm this purchase." },
  provider_not_configured: { status: 400, message: "This way of signing in isn't available." },
  unauthenticated: { status: 401, message: 'Sign in again to continue.' },
  invalid_credentials: { status: 401, message: 'Wrong e-mail or password.' },
  invalid_id_token: { status: 401, message: "We couldn't confirm this sign-in. Try again." },
  wrong_password: { status: 403, message: 'Wrong password.' },
  wrong_identity: {
    status: 403,
    message: 'Confirm with the Apple or Google account that you signed up with.',
  },
  route_not_found: { status: 404, message: "This address doesn't exist." },
  project_not_found: { status: 404, message: "This project isn't in your account." },
  photo_not_found: { status: 404, message: 'This project has no photo.' },
  share_link_not_found: { status: 404, message: 'This design is no longer available' },
  email_taken: {
    status: 409,
    message: 'An account with this e-mail already exists. Sign in instead.',
  },
  sign_in_method_mismatch: {
    status: 409,
    message: 'This e-mail already has an account. Sign in the way you did when you created it.',
  },
  project_id_taken: { status: 409, message: "The copy couldn't be made. Try again." },
  receipt_in_use: {
    status: 409,
    message: 'This subscription belongs to another Kerfbench account.',
  },
  design_changed: { status: 409, message: 'The design has changed since you opened it.' },
  already_answered: { status: 409, message: 'This design has already been answered.' },
  body_too_large: { status: 413, message: 'This is too large to save to your account.' },
  photo_too_large: {
    status: 413,
    message: 'This photo is too large. Choose one under 10 MB and 50 megapixels.',
  },
  design_not_shareable: {
    status: 422,
    message: "This project is empty, or has an item that can't be built. Check it, then share it.",
  },
  rate_limited: { status: 429, message: 'Too many attempts. Try again in 15 minutes.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again.' },
  database_unavailable: { status: 503, message: "The server isn't ready. Try again shortly." },
  store_unavailable: { status: 503, message: "Can't reach the store, try again." },
} as const;

export type ErrorCode = keyof typeof API_ERRORS;
