import { COLORS } from "../../constants/colors";
import { i18n } from "../../i18n";

/** iOS runs an app for as long as its audio plays, which the keep-alive loop ensures. */
export const AUDIO_TASK_HOST = {
  startTask: async (task) => task(),
  requestPermission: async () => {},
};

/**
 * Runs a task in a foreground service, since Android stops JavaScript timers in the background
 * unless a headless task runs. `backgroundActions` is react-native-background-actions.
 */
export function createAndroidTaskHost({ backgroundActions, permissions }) {
  return {
    // plugins/withBackgroundExecution.js declares the icon and the service type.
    startTask: (task) =>
      backgroundActions.start(task, {
        taskName: "workout",
        taskTitle: i18n.t("player.notification.title"),
        taskDesc: i18n.t("player.notification.message"),
        taskIcon: { name: "notification_icon", type: "drawable" },
        color: COLORS.accent,
        foregroundServiceType: ["mediaPlayback"],
      }),

    // A refusal hides the notification, and the service still runs.
    requestPermission: () => permissions.request(permissions.PERMISSIONS.POST_NOTIFICATIONS),
  };
}
