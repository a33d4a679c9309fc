// The names of what a socket can follow. A name that ends in "*" stands for all that begin so.

export const userFeed = (userId) => `me:${userId}`;
export const deskFeed = (restaurantId) => `desk:${restaurantId}`;
export const slotsFeed = (restaurantId, date = '*') => `slots:${restaurantId}:${date}`;
export const queueFeed = (restaurantId) => `queue:${restaurantId}`;
