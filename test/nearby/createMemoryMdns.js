/** An mDNS network in memory. Apps that share one instance find each other on loopback. */
export function createMemoryMdns() {
  const services = new Set();
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener([...services]));

  return {
    listServices: () => [...services],

    browse(onServices) {
      listeners.add(onServices);
      onServices([...services]);
      return () => listeners.delete(onServices);
    },

    async publish({ port, txt }) {
      const service = { host: '127.0.0.1', port, txt };
      services.add(service);
      notifyListeners();
      return {
        async unpublish() {
          services.delete(service);
          notifyListeners();
        },
      };
    },
  };
}
