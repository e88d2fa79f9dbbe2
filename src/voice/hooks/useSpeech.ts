import { speak, stop } from "expo-speech";
import { useEffect, useEffectEvent } from "react";

async function restartSpeech(text: string) {
  await stop();
  // iOS then manages a separate audio session, with its own mixing and ducking.
  speak(text, { language: "en-US", useApplicationAudioSession: false });
}

/** Speaks `text` on mount and stops on unmount. The returned function speaks its latest value. */
export function useSpeech(text: string): () => void {
  const speakText = () => void restartSpeech(text).catch(console.warn);
  const speakInitialText = useEffectEvent(speakText);

  useEffect(() => {
    speakInitialText();
    return () => void stop();
  }, []);

  return speakText;
}
