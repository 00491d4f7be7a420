export const finance = `
Accounting | Accountancy
Bookkeeping | Book-keeping
Accounts payable | Purchase ledger
Accounts receivable | Sales ledger
General ledger
Journal entries
Reconciliation | Account reconciliation
Bank reconciliation
Month-end close | Month-end closing | Monthly close
Year-end close | Year-end accounts
Accruals
Fixed assets
Consolidations
Revenue recognition
Cost accounting
Management accounting | Management accounts
Financial accounting
Fund accounting
Forensic accounting
Financial reporting | Financial reports
Financial statements
Financial analysis
Financial modelling | Financial model
Financial planning
FP&A | Financial planning and analysis
Financial management
Budgeting | Budget management | Budget planning | Managing budgets
Forecasting
Variance analysis
Cash flow management | Cash flow | Cash management
Cost control
P&L management | P&L | Profit and loss
Treasury??
Payroll | Payroll processing
Invoicing
Billing??
Credit control
Debt collection
Expense management | Expense reports
Taxation | Tax??
Tax preparation | Tax returns
Tax planning
VAT?
Auditing | Audit??
Internal audit
External audit
Internal controls
GAAP | US GAAP
IFRS
SOX? | Sarbanes-Oxley
CPA? | Certified Public Accountant
ACCA
CIMA
CFA
QuickBooks | QuickBooks Online
Xero
Sage?? | Sage 50 | Sage Intacct
NetSuite
SAP?
SAP FICO
SAP S/4HANA
Oracle Financials
Hyperion
Anaplan
Bloomberg Terminal | Bloomberg??
Corporate finance
Valuation
Discounted cash flow | DCF
Mergers and acquisitions | M&A
Due diligence
Investment banking
Investment analysis
Private equity
Venture capital
Equity research
Portfolio management
Asset management
Wealth management
Capital markets
Fixed income
Derivatives
Foreign exchange | Forex
Investor relations
Risk management
Risk assessment | Risk analysis
Credit analysis
Credit risk
Underwriting
Loan processing | Loan origination
Mortgage lending
Retail banking
Claims handling | Claims processing
Actuarial analysis | Actuarial science
Anti-money laundering | AML
Know your customer | KYC
Fraud detection | Fraud prevention
Regulatory reporting
Economics??
`;
