import AsyncStorage from "@react-native-async-storage/async-storage";

interface BillingStatus {
  premium: boolean;
}

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  /** A store's version opens the store's own subscription page here. */
  cancel(): Promise<BillingStatus>;
}

const KEY = "billing.premium";

async function getStatus(): Promise<BillingStatus> {
  return { premium: (await AsyncStorage.getItem(KEY)) === "true" };
}

async function setPremium(premium: boolean): Promise<BillingStatus> {
  await AsyncStorage.setItem(KEY, String(premium));
  return { premium };
}

/** The local version: it flips a stored flag and charges nothing. */
export const billing: Billing = {
  getStatus,
  purchase: () => setPremium(true),
  restore: getStatus,
  cancel: () => setPremium(false),
};
