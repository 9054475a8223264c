import { type Href, useRouter } from "expo-router";

/** The returned function opens `parentHref` when a link opened the screen and there is no history. */
export function useNavigateBack(parentHref: Href = "/"): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parentHref));
}
