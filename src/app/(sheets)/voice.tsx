export { VoiceSheet as default } from "@/voice/components/VoiceSheet";
