import { choice, spoken, written } from './kinds.js';

export const infrastructure = {
  name: 'Cloud and operations',
  titles:
    /\b(devops|sre|site.reliability|cloud|platform.engineer|infrastructure|sysadmin|systems?.administrator)\b/,
  skills: ['Docker', 'Kubernetes', 'AWS', 'Azure', 'Terraform', 'Linux', 'CI/CD'],
  field: 'infrastructure',
  questions: [
    choice('On Linux, what may members of a file’s group do after chmod 640?', 'Read it only', [
      'Read and write it',
      'Read and run it',
      'Nothing',
    ]),
    choice(
      'What does Kubernetes do when a pod’s readiness probe fails?',
      'Stops sending it Service traffic',
      ['Restarts its failing container', 'Moves it to a different node', 'Rolls back its Deployment'],
    ),
    choice('Which DNS record makes one host name an alias of another?', 'CNAME', ['AAAA', 'MX', 'PTR']),
    choice('Where should a Docker container keep data that must outlive it?', 'In a volume', [
      'In its writable layer',
      'In a tmpfs mount',
      'In the build cache',
    ]),
    choice('What does terraform plan do?', 'Previews changes without making them', [
      'Makes changes and saves the state',
      'Downloads providers and modules',
      'Checks only the files’ syntax',
    ]),
    choice('About how much downtime does 99.9% availability allow in 30 days?', '43 minutes', [
      '4 minutes',
      '7 hours',
      '150 minutes',
    ]),
    written('How would you release a new version of a busy service with no downtime?', [
      'Roll out gradually, as a canary or blue-green',
      'Use health checks and monitor errors',
      'Be ready to roll back',
      'Keep database migrations backward compatible',
    ]),
    written('A cloud access key has been pushed to a public repository. What do you do?', [
      'Revoke and rotate it at once',
      'Audit the logs for misuse',
      'Move it to a secrets manager',
      'Add scanning to prevent a repeat',
    ]),
    spoken(
      'You are on call, and the main service goes down at night. Talk through your first half hour and what follows.',
      [
        'Assess the impact from alerts and logs',
        'Restore first, such as by rolling back',
        'Update the team and customers',
        'Hold a blameless review of the root cause',
      ],
    ),
  ],
};
