import { callSql } from './client';

export const listJobChoices = () => callSql('job_choices');
