export const operations = `
Operations management
Supply chain management | Supply chain
Logistics
Procurement | Purchasing??
Strategic sourcing
Category management
Vendor management | Supplier management
Contract management
Inventory management | Inventory control | Stock control | Stock management
Stocktaking | Cycle counting | Cycle counts
Demand planning
Production planning | Production scheduling
Capacity planning
Material requirements planning | MRP
ERP | Enterprise resource planning | ERP systems
Warehouse management
Warehouse operations | Warehousing
Warehouse management systems | WMS
Order picking | Picking and packing | Pick and pack
Order fulfilment | Order fulfillment
Order processing
Shipping and receiving
Material handling | Materials handling
RF scanners | RF scanner
Pallet jack | Pallet truck
Freight forwarding
Customs clearance
Import and export | Import/export
Incoterms
Transport management | Transportation management
Fleet management
Route planning
Dispatching
Delivery driving
Commercial driving licence | CDL
HGV driving | HGV | LGV
Driving licence | Driver's licence | Drivers licence
Hazardous materials | Hazmat | Dangerous goods
Cold chain
Lean?? | Lean manufacturing
Six Sigma
Lean Six Sigma
Kaizen
5S?
Value stream mapping
Continuous improvement
Process improvement | Process optimisation
Root cause analysis
Quality assurance | QA?
Quality control | QC?
Quality management
Statistical process control
ISO 9001
ISO 14001
ISO 13485
Good Manufacturing Practice | GMP | cGMP
CAPA?
Standard operating procedures | SOPs
Facilities management
Business continuity
Emergency response
Security operations
CCTV
Access control
Waste management
Sustainability??
`;
