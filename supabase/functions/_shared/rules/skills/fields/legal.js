export const legal = `
Legal research
Legal writing
Legal drafting
Contract drafting | Drafting contracts
Contract review
Contract law
Corporate law
Commercial law
Employment law | Labour law
Family law
Criminal law
Immigration law
Property law
Tax law
Intellectual property
Patents?? | Patent law
Trademarks??
Litigation
Arbitration
Mediation
Dispute resolution
Conveyancing
Probate
Estate planning
E-discovery
Document review
Trial preparation
Court filings | Court filing
Westlaw
LexisNexis
Clio??
Compliance??
Regulatory compliance
Regulatory affairs
Corporate governance
Data protection | Data privacy
GDPR
Policy analysis
Policy development
Public policy
Government relations
Advocacy??
Grant management | Grants management
Investigations??
Law enforcement
`;
