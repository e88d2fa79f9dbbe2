export const IOS_SETUP_GUIDE = {
  widgetSteps: [
    "Touch and hold an empty spot on your Home Screen.",
    "Tap Edit or +, then Add Widget.",
    "Search for Lake Day and pick a size.",
  ],
  voiceTitle: "Ask Siri",
  voicePhrase: "“Siri, is today a good Lake Day?”",
  voiceHelp:
    "There’s nothing to set up, and it works without a signal. If Siri doesn’t know the question, open the Shortcuts app and turn on Siri for Lake Day.",
};

export const ANDROID_SETUP_GUIDE: typeof IOS_SETUP_GUIDE = {
  widgetSteps: [
    "Touch and hold an empty spot on your home screen.",
    "Tap Widgets, then Lake Day.",
    "Drag the size you want into place.",
  ],
  voiceTitle: "Ask Google",
  voicePhrase: "“Hey Google, open the lake report in Lake Day.”",
  voiceHelp:
    "Lake Day opens and reads the answer aloud. With no signal, touch and hold the Lake Day icon and tap its shortcut instead.",
};
