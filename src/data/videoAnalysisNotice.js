export const VIDEO_ANALYSIS_NOTICE =
  'A speech model may transcribe your words. Software then suggests a score for what you say, and counts ' +
  'your pace and filler words. Your face and voice are not judged, and a person makes every decision.';
