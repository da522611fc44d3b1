export const LiveUpdates = () => null;
