export interface InviteLinks {
  /** The address of `openInvite`, which the mail links to. */
  pageUrl: string;
  /** Opens the app's invite screen. */
  appUrl: string;
  /** Where to install the app. */
  storeListings: { name: string; url: string }[];
}
