import { openWebPage } from "@/lib/web-page";
import { useRuntime } from "./use-runtime";

export function useOpenLegalPage(): (page: "terms" | "privacy") => void {
  const { apiUrl } = useRuntime();
  return (page) => openWebPage(`${apiUrl}/${page}`);
}
