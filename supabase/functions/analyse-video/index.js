import { waitPastAllowance } from '../_shared/ai/allowance.js';
import { causeOf } from '../_shared/ai/failures.js';
import { serveActions } from '../_shared/serveActions.js';
import { callSql } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { object } from '../_shared/yup.js';
import { analyseVideo } from './analyseVideo.js';

async function analysePendingVideo(videoId) {
  const row = { p_video_id: videoId };
  const video = await callSql('video_to_analyse', row);
  if (!video) return;
  await analyseVideo(video).then(
    ({ analysis, durationSec }) =>
      callSql('save_video_analysis', {
        ...row,
        p_analysis: analysis,
        p_duration_sec: Number(durationSec.toFixed(2)),
      }),
    (error) => callSql('fail_video_analysis', { ...row, p_cause: causeOf(error) }),
  );
}

serveActions({
  analyse: {
    caller: 'worker',
    input: object({ videoId: uuidField.required() }),
    run: ({ input }) => analysePendingVideo(input.videoId).catch(waitPastAllowance),
  },
});
