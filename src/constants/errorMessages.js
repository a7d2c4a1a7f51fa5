const CONNECTION_MESSAGE = "Can't reach Rostrum. Check your connection and try again.";
const SIGNED_OUT_MESSAGE = 'You were signed out. Sign in again, and your unsent changes will sync.';

export const DEFAULT_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** The user's wording for each error code of the server and the device services. */
export const ERROR_MESSAGES = {
  unreachable: CONNECTION_MESSAGE,
  timeout: CONNECTION_MESSAGE,
  server_error: 'Rostrum had a problem on its side. Try again in a moment.',
  database_unavailable: 'Rostrum is unavailable right now. Try again in a moment.',
  rate_limited: 'Too many tries. Wait 15 minutes, then try again.',
  not_found: "That isn't available any more.",
  download_failed: "The download didn't finish. Check your connection and this phone's free space.",

  invalid_credentials: "That e-mail and password don't match.",
  email_taken: 'That e-mail already has an account. Sign in instead.',
  invalid_token: SIGNED_OUT_MESSAGE,
  token_expired: SIGNED_OUT_MESSAGE,
  session_revoked: SIGNED_OUT_MESSAGE,
  account_deleted: 'This account was deleted, and its data was removed from this phone.',
  erase_failed:
    "You're signed out, but some data couldn't be removed from this phone. Uninstall Rostrum to remove it.",
  incorrect_password: "That isn't your current password.",
  invalid_reset_code: "That code isn't right, or it has expired.",
  reset_rate_limited: 'Too many codes were requested. Try again in an hour.',

  invalid_value: "One of the values isn't allowed.",
  forbidden: "You don't have permission to do that.",
  record_not_found: "The item this change belongs to hasn't synced.",
  reference_not_found: "It depends on an item that hasn't synced.",
  parent_deleted: 'It belongs to something that was deleted on another device.',
  child_limit_exceeded: 'A session can hold up to 5,000 laps.',

  request_too_large: 'That file is larger than 20 MB.',
  unsupported_file_type: 'Only PDF, JPEG and PNG files can be added.',
  corrupt_file: "That file is damaged and can't be opened.",
  quota_exceeded: 'Your account has used its 2 GB for files.',
  file_not_found: "The file isn't available.",

  invalid_invite_code: "That code doesn't match a club. Check it with a club admin.",
  last_admin: 'A club needs an admin. Make another member an admin first.',
  only_member:
    "You're the only member now, so leaving would delete the club. To do that, choose Delete club in the menu.",
  member_not_found: 'That driver is no longer in the club.',
  club_limit_exceeded: 'You can be in up to 20 clubs.',
};
