const useUnreadMessageCount = () => 0;

export default useUnreadMessageCount;
