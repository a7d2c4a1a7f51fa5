/** Creates the `/live` service. The sync loop decides when to open and reopen a socket. */
export const createLiveConnection = ({ baseUrl }) => ({
  /** Returns a function that closes the socket without calling `onClose`. */
  openSocket: ({ accessToken, onReady, onChange, onClose }) => {
    const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/live`);
    const handlersByType = { ready: onReady, change: onChange };
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', accessToken }));
    socket.onmessage = ({ data }) => handlersByType[JSON.parse(data).type]?.();
    socket.onclose = onClose;

    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
});
