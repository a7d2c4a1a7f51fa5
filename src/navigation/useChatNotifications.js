const useChatNotifications = () => {};

export default useChatNotifications;
