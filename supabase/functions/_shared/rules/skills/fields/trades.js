export const trades = `
Carpentry
Joinery
Cabinet making | Cabinetry
Woodworking
Framing??
Roofing
Drywall | Drylining
Plastering
Painting and decorating
Tiling
Flooring
Bricklaying
Masonry
Concrete work | Concrete finishing
Formwork
Scaffolding
Glazing
Insulation??
Demolition
Excavation
Paving??
Landscaping
Groundskeeping | Grounds maintenance
Horticulture
Irrigation
Tree surgery | Arboriculture
Pest control
Plumbing
Pipefitting | Pipe fitting
Gas fitting
Drainage??
Boiler maintenance | Boiler repair | Boiler servicing
HVAC
Refrigeration
Air conditioning
Heat pumps | Heat pump
Electrical installation
Electrical wiring | Wiring
Electrical maintenance
Electrical testing | Inspection and testing
Conduit bending
National Electrical Code | NEC?
18th Edition | BS 7671
PAT testing
Motor controls | Motor control
Switchgear
Solar installation | Solar PV
Fire alarm systems | Fire alarm
Structured cabling | Data cabling
Fibre optics | Fibre optic
Fault finding | Fault diagnosis
Welding
MIG welding | MIG? | GMAW
TIG welding | TIG? | GTAW
Stick welding | SMAW
Brazing
Soldering
Metal fabrication | Fabrication??
Sheet metal
Machining
CNC | CNC machining
CNC programming | G-code
Lathe operation | Lathe
Milling
Grinding??
Toolmaking
Injection moulding
Mechanical assembly
Hydraulics
Pneumatics
Rigging
Crane operation
Forklift | Forklift operation | Fork lift | Forklift driving
Heavy equipment operation | Heavy equipment
Hand tools
Power tools
Blueprint reading | Blueprints | Reading blueprints
Schematics
Building codes | Building regulations
Building maintenance
Preventive maintenance | Preventative maintenance | Planned maintenance
Equipment maintenance
Vehicle maintenance
Automotive repair | Auto repair | Vehicle repair
Vehicle diagnostics
Engine repair
Diesel engines | Diesel engine
Brake repair | Brake systems
Auto body repair | Panel beating
Locksmithing
Upholstery
Sewing
OSHA
Lockout/tagout | LOTO
Working at height
Confined spaces | Confined space
CSCS
NEBOSH
IOSH
COSHH
Health and safety | Occupational safety | Workplace safety | HSE? | EHS
Site management | Site supervision
Construction management
Cost estimating | Cost estimation | Estimating??
Quantity surveying
`;
