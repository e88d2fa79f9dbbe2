import { useNotificationRouting } from "@/alerts/hooks/useNotificationRouting";
import { useConditionsPolling } from "@/conditions/hooks/useConditions";
import { useDeviceRegistration } from "@/device/hooks/useDeviceRegistration";
import { useFeedbackDelivery } from "@/feedback/hooks/useFeedbackDelivery";
import { useWidgetPublishing } from "@/widgets/hooks/useWidgetPublishing";

/** Runs the work that continues on every screen. */
export function BackgroundEffects() {
  useConditionsPolling();
  useDeviceRegistration();
  useNotificationRouting();
  useFeedbackDelivery();
  useWidgetPublishing();
  return null;
}
