// Part of the service worker: a tap on a reminder leads to its screen, in the open app if there is one.
self.addEventListener("notificationclick", (event) => {
  const { link } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: "window" }).then(([page]) => {
      page?.postMessage({ reminderLink: link });
      return page ? page.focus() : self.clients.openWindow(link);
    }),
  );
});
