/** The PushService with no server behind it: `trigger` delivers a notification by hand. */
export function createLocalPushService() {
  const handlers = new Set();
  const unacknowledged = new Map();
  const deliver = (notification) => handlers.forEach((handler) => handler(notification));

  return {
    register: async () => 'local-push-token',
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    acknowledge: (id) => unacknowledged.delete(id),
    catchUp: () => unacknowledged.forEach(deliver),
    trigger(notification) {
      unacknowledged.set(notification.id, notification);
      deliver(notification);
    },
    unacknowledgedIds: () => [...unacknowledged.keys()],
  };
}
