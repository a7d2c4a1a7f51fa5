const useReminderNotifications = () => {};

export default useReminderNotifications;
