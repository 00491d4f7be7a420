import { InterviewSection } from './InterviewSection';
import { isOpenInterview, isSubmitted } from './progress';
import { VideoCard } from './VideoCard';
import { OneVideoAtATime } from './VideoOnDemand';

export function VideosTab({ applicant }) {
  const interviews = applicant.interviews.filter((each) => isSubmitted(each) || isOpenInterview(each));
  return (
    <OneVideoAtATime>
      <VideoCard
        label="Intro video"
        title="Intro video"
        video={applicant.intro_video ?? { media_key: applicant.intro_video_key }}
      />
      {interviews.map((interview) => (
        <InterviewSection key={interview.id} applicant={applicant} interview={interview} />
      ))}
    </OneVideoAtATime>
  );
}
