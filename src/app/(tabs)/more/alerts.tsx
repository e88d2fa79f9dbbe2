export { AlertsScreen as default } from "@/alerts/components/AlertsScreen";
