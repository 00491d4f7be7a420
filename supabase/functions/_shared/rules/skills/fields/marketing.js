export const marketing = `
Marketing??
Digital marketing | Online marketing
Marketing strategy
Content marketing
Content strategy
Content creation
Content management systems | CMS? | Content management system
Copywriting
Copy editing
Editing??
Proofreading
Technical writing
Creative writing
Grant writing
Journalism
Blogging
Storytelling
SEO | Search engine optimisation
SEM? | Search engine marketing
Pay-per-click | PPC | Paid search
Paid social
Google Ads | AdWords | Google AdWords
Meta Ads | Facebook Ads
LinkedIn Ads
Google Analytics | GA4
Google Tag Manager
Google Search Console
Adobe Analytics
Mixpanel
Amplitude??
Hotjar
Semrush
Ahrefs
Social media??
Social media marketing
Social media management
Community management
Influencer marketing
Affiliate marketing
Email marketing | E-mail marketing | Email campaigns
Marketing automation
Mailchimp
Marketo
Klaviyo
Pardot
Braze??
Hootsuite
Sprout Social
Growth marketing
Performance marketing
Product marketing
Demand generation
Account-based marketing | ABM
Conversion rate optimisation
Campaign management
Brand management
Brand strategy
Branding
Advertising??
Programmatic advertising
Media planning
Media buying
Media relations
Public relations | PR??
Press releases
Corporate communications
Internal communications
Crisis communications
Market research
Market analysis
Competitive analysis | Competitor analysis
Customer segmentation | Market segmentation
Go-to-market strategy | Go-to-market
E-commerce
Shopify
WooCommerce
Event marketing
Trade shows
Podcasting
Public outreach | Community outreach
Outreach??
`;
