import { use } from "react";
import { RuntimeContext, type Runtime } from "@/lib/runtime";

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime must be called inside RuntimeContext");
  return runtime;
}
