import { Platform } from "react-native";
import { OFFLINE_TRUST_DAY_COUNT } from "@/entitlement/access-policy";
import { STORE_ACCOUNT_NAME, STORE_NAME } from "./store-name";

export interface LegalDocument {
  readonly title: string;
  readonly sections: readonly { readonly heading: string; readonly text: string }[];
}

const STORE_LICENSE_NAME =
  Platform.OS === "android"
    ? "the Google Play Terms of Service"
    : "Apple's standard Licensed Application End User License Agreement";

const BACKUP_TEXT =
  Platform.OS === "android"
    ? "Portline is left out of Android's cloud backup. A direct transfer to a new phone can still carry your projects over."
    : "If you back up this device to iCloud or a computer, your projects are part of that backup. We can't see it.";

export const TERMS_DOCUMENT: LegalDocument = {
  title: "Terms of use",
  sections: [
    {
      heading: "Subscription",
      text: `Creating, editing and exporting projects needs a yearly subscription. The price is shown before you confirm, and is charged to your ${STORE_ACCOUNT_NAME}.`,
    },
    {
      heading: "Free trial",
      text: "New subscribers can start with a free trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.",
    },
    {
      heading: "Renewal and cancellation",
      text: `The subscription renews each year unless you cancel at least 24 hours before the year ends. To cancel, open Settings and choose Manage subscription. Deleting the app doesn't cancel it. Refunds are handled by ${STORE_NAME}.`,
    },
    {
      heading: "Working offline",
      text: `Portline works for ${OFFLINE_TRUST_DAY_COUNT} days without a connection. After that it is view-only until it can check your subscription again.`,
    },
    {
      heading: "Your drawings",
      text: "Your drawings belong to you. You can open and view them with or without a subscription.",
    },
    {
      heading: "Safety",
      text: "Portline is a drawing tool. It doesn't confirm that a circuit is safe or fit for its job. Have a qualified person review a design before it is built.",
    },
    { heading: "License", text: `Portline is licensed to you under ${STORE_LICENSE_NAME}.` },
  ],
};

export const PRIVACY_DOCUMENT: LegalDocument = {
  title: "Privacy policy",
  sections: [
    {
      heading: "Nothing is collected",
      text: "Portline has no account, analytics, advertising or cloud sync. It collects no data about you and shares none.",
    },
    {
      heading: "Your drawings stay on this device",
      text: "Portline sends a drawing only when you share or save it yourself. Deleting the app deletes its projects.",
    },
    { heading: "Device backups", text: BACKUP_TEXT },
    {
      heading: "Payments",
      text: `Purchases are handled by ${STORE_NAME} under its own privacy policy. Portline asks it only for the price and the state of your subscription, and never sees your name or payment details.`,
    },
  ],
};
