export const queueFeedSource = null;
