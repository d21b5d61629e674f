import type { FeatureScreens } from '../screenConfig';

export type MessagesParamList = Record<never, never>;

export const messagesScreens: FeatureScreens<MessagesParamList> = {};
