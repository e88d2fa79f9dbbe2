import "@expo/metro-runtime";
import { registerApp } from "@/registerApp";
import { nativeServices } from "@/services/nativeServices";

registerApp(nativeServices);
