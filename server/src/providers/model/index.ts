import type { Settings } from "../../settings.ts";

export type AssistantModel = object;
export const createAssistantModel = (_settings: Settings): AssistantModel | null => null;
