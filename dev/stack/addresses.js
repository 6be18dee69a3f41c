/** The stack's ports and addresses. `portOffset` lets a second stack run beside the first. */
export function getAddresses(portOffset) {
  const ports = {
    api: 3000 + portOffset,
    metro: 8081 + portOffset,
    smtp: 1025 + portOffset,
    inbox: 8025 + portOffset,
  };
  return {
    ports,
    apiUrl: `http://localhost:${ports.api}`,
    metroUrl: `http://localhost:${ports.metro}`,
    previewUrl: `http://localhost:${ports.metro}/preview.html`,
    inboxUrl: `http://localhost:${ports.inbox}`,
  };
}
