export const office = `
Microsoft Office | MS Office | Microsoft Office Suite | Office Suite
Microsoft 365 | Office 365 | O365 | M365
Excel? | Microsoft Excel | MS Excel | Advanced Excel
Word?? | Microsoft Word | MS Word
PowerPoint | Microsoft PowerPoint | MS PowerPoint | Power Point
Outlook?? | Microsoft Outlook | MS Outlook
Microsoft Access | MS Access | Access??
Microsoft Teams | MS Teams
Microsoft Project | MS Project
Visio | Microsoft Visio
OneNote
SharePoint
Power Automate
Power Apps
Power Query
Pivot tables | Pivot table
VLOOKUP
Spreadsheets | Spreadsheet
Word processing
Google Workspace | G Suite
Google Sheets
Google Docs
Adobe Acrobat
DocuSign
Slack??
Zoom??
Notion??
Airtable
Zapier
Trello
Asana?
Monday.com
Smartsheet
ClickUp
Jira
Confluence?
SAP Concur | Concur??
Data entry
Typing?? | Touch typing
Transcription??
Minute taking | Meeting minutes | Taking minutes
Filing??
Record keeping
Records management
Document management | Document control
Calendar management | Diary management
Scheduling??
Appointment scheduling
Travel arrangements | Travel coordination | Travel booking
Reception?? | Reception duties
Switchboard
Telephone etiquette | Phone etiquette
Business correspondence
Office administration
Office management
Administrative support
Executive support
Report writing
Reporting??
Documentation??
Project management | Managing projects
Project planning
Project coordination
Programme management
Product management
Product strategy
Product development
Roadmapping | Product roadmap
Agile? | Agile methodologies | Agile methodology | Agile development | Agile methods
Scrum
Kanban
Scaled Agile Framework | Scaled Agile
Waterfall??
PRINCE2
PMP
OKRs
User stories
Backlog management
Business analysis
Requirements gathering | Requirements analysis
Process mapping
Stakeholder management | Stakeholder engagement
Change management
Strategic planning
Business strategy
Business planning
Management consulting
Resource planning
Digital transformation
`;
