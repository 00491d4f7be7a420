import { choice, spoken, written } from './kinds.js';

export const itSupport = {
  name: 'IT support',
  titles:
    /\b(it.(support|technician|officer|specialist)|help.?desk|service.desk|(technical|desktop).support|network|sysadmin|systems?.administrator)\b/,
  skills: [
    'Technical Support',
    'Help Desk',
    'Active Directory',
    'Troubleshooting',
    'TCP/IP',
    'DNS',
    'Microsoft 365',
  ],
  questions: [
    choice(
      'A laptop reaches servers by IP address but not by name. Which service is the likeliest fault?',
      'DNS',
      ['DHCP', 'NTP', 'SMTP'],
    ),
    choice(
      'A Windows PC has given itself an automatic private (APIPA) address. What does that show?',
      'No DHCP server answered it',
      ['Its DNS cache is out of date', 'It is connected through a VPN', 'Its firewall has been switched off'],
    ),
    choice('Which pair counts as two-factor authentication?', 'A password and a hardware key', [
      'A password and a six-digit PIN',
      'A password and a secret question',
      'A PIN and a date of birth',
    ]),
    choice(
      'What does the principle of least privilege give each user?',
      'Only the access that their work needs',
      [
        'The same access as their teammates',
        'Read access to every shared system',
        'More access the longer they stay',
      ],
    ),
    choice('Which support ticket should be handled first?', 'Nobody in sales can take orders', [
      'A director would like a second monitor',
      'One printer of three is out of toner',
      'A new starter needs a laptop next week',
    ]),
    written('An employee typed their password into a page from a phishing e-mail. What do you do?', [
      'Reset credentials and revoke sessions',
      'Turn on multi-factor authentication',
      'Review sign-in logs and mailbox rules',
      'Report the incident to security',
    ]),
    spoken('A caller who is not technical says “the internet is broken”. Talk through the call.', [
      'Stay calm and use plain language',
      'Ask whether other people or sites are affected',
      'Check the cable or Wi-Fi and restart',
      'Record a ticket and escalate if needed',
    ]),
  ],
};
