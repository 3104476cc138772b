/** Shows a payment provider's hosted page above the app. */
export interface Checkout {
  /** The link at which the page must end. */
  returnUrl: string;
  /** Resolves when the page has closed, whether or not a payment was made. */
  openPage(url: string): Promise<void>;
}
