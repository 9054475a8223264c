import { Platform } from "react-native";

/** Both are worded for the middle of a sentence. */
export const STORE_NAME = Platform.OS === "android" ? "Google Play" : "the App Store";
export const STORE_ACCOUNT_NAME = Platform.OS === "android" ? "Google Play account" : "Apple Account";
