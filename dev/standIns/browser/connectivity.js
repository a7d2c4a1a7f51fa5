const connectivity = {
  subscribe: (listener) => {
    const abortController = new AbortController();
    for (const eventType of ['online', 'offline']) {
      window.addEventListener(eventType, listener, { signal: abortController.signal });
    }
    return () => abortController.abort();
  },
};

export default connectivity;
