import { registerRootComponent } from "expo";
import { createApp } from "../../runtime/createApp";
import { createRuntime } from "../../runtime/createRuntime";
import { appInfo } from "../../services/appInfo";
import { appState } from "../../services/appState";
import { clock } from "../../services/clock";
import { crypto } from "../../services/crypto";
import { deviceLocale } from "../../services/deviceLocale";
import { links } from "../../services/links";
import { systemUi } from "../../services/systemUi";
import { createStandInServices } from "../createStandInServices";
import { applyScenarios } from "../scenarios/applyScenarios";
import { createSecureStoreStandIn } from "../standIns/secureStore";
import { adaptBottomSheet } from "./adaptBottomSheet";
import { createBrowserFileServices } from "./createBrowserFileServices";
import { createBrowserMediaServices } from "./createBrowserMediaServices";
import { indexedDbStorage } from "./indexedDbStorage";

const SCENARIO_KEY = "scenario";

// Navigation drops the query string, so the tab remembers its scenarios.
function readScenarioNames() {
  const queryValue = new URLSearchParams(window.location.search).get(SCENARIO_KEY);
  if (queryValue) window.sessionStorage.setItem(SCENARIO_KEY, queryValue);
  return (window.sessionStorage.getItem(SCENARIO_KEY) ?? "none").split(",");
}

export function startInBrowser() {
  adaptBottomSheet();

  const scenarioNames = readScenarioNames();
  const services = {
    ...createStandInServices(),
    appInfo,
    appState,
    clock,
    crypto,
    deviceLocale,
    links,
    systemUi,
    keyValueStorage: indexedDbStorage,
    // The first scenario selects the data, and each set of data has its own PIN.
    secureStore: createSecureStoreStandIn(indexedDbStorage, `secure/${scenarioNames[0]}/`),
    ...createBrowserFileServices(),
    ...createBrowserMediaServices(),
  };
  const runtime = createRuntime(applyScenarios(services, scenarioNames));
  registerRootComponent(createApp(runtime));
}
