export interface Product {
  id: string;
  localizedPrice: string;
}

export type BuyResult = 'success' | 'cancelled' | 'offline' | 'pending' | 'refused';

/** `cancelled`: the person closed the store's sign-in. */
export type RestoreResult = 'owned' | 'notOwned' | 'cancelled';

export type Ownership = 'owned' | 'pending' | 'notOwned';

/** The app store, which sells one product: the unlock. Creating one makes no store call. */
export interface StoreBilling {
  /** Rejects when the store cannot be reached or names no price. */
  getProduct(): Promise<Product>;
  /** An unlock that is already owned is a `success`. */
  buy(): Promise<BuyResult>;
  /** May ask the person to sign in. Rejects when the store cannot be reached. */
  restore(): Promise<RestoreResult>;
  /** Asks quietly what became of an unfinished purchase. Rejects when the store cannot be reached. */
  checkOwnership(): Promise<Ownership>;
  /**
   * Tells the store that the purchase it reported has been delivered, so call it only once the
   * unlock is saved. Google refunds a purchase that is not finished within three days.
   */
  finish(): Promise<void>;
  /** Hears of a purchase that completes outside `buy()`, such as a parent's approval. */
  onPurchased(listener: () => void): () => void;
}
