// In the browser preview, NativeWind throws if its runtime loads before the stylesheet.
import "@/global.css";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { App } from "@/app/app";
import { createDevServices } from "./dev-services";
import { SystemOverlay } from "./system-overlay";

const services = createDevServices();

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SystemOverlay />
    </>
  );
}

registerRootComponent(DevApp);
