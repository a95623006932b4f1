/** The most JSON that one account can store on the server. */
export const ACCOUNT_QUOTA_MEGABYTES = 250;
