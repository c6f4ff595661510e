import { accountScenes } from "./account-scenes";
import { discoveryScenes } from "./discovery-scenes";
import { edgeCaseScenes } from "./edge-case-scenes";
import { stateScenes } from "./state-scenes";

export const allScenes = [...discoveryScenes, ...accountScenes, ...stateScenes, ...edgeCaseScenes];
