import "@expo/metro-runtime";
import { registerApp } from "@/registerApp";
import { nativeServices } from "@/services/nativeServices";
import { registerWidgetTasks } from "@/services/widgets/registerWidgetTasks";

registerApp(nativeServices);
registerWidgetTasks(nativeServices.widgetPublisher);
