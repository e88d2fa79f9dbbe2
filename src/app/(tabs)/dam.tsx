export { DamScreen as default } from "@/dam/components/DamScreen";
