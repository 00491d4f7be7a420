export const care = `
Patient care
Nursing??
Patient assessment
Patient education
Patient safety
Patient advocacy
Care planning | Care plan
Care coordination
Case management
Discharge planning
Triage
Vital signs | Vitals
Medication administration | Administering medication | Administer medication | Administered medication
Medication management
IV therapy | Intravenous therapy
Cannulation | IV insertion
Phlebotomy | Venipuncture | Venepuncture | Blood draws
Wound care | Wound management
Catheter care | Catheterisation
Infection control | Infection prevention
Sterilisation
Immunisation | Vaccinations??
Pain management
CPR | Cardiopulmonary resuscitation
First aid
Basic Life Support | BLS
Advanced Cardiac Life Support | ACLS
Paediatric Advanced Life Support | PALS?
Critical care | Intensive care | ICU
Emergency care | Emergency medicine
Acute care
Primary care
Trauma care
Palliative care | End-of-life care
Hospice care
Dementia care
Elderly care | Geriatric care | Geriatrics | Elder care | Aged care
Paediatrics | Paediatric care
Neonatal care | NICU
Midwifery
Obstetrics
Oncology
Cardiology
Orthopaedics
Dialysis
Anaesthesia
Perioperative care
Post-operative care
Medical-surgical nursing | Med-surg
Telemetry??
ECG | EKG | Electrocardiography
Ventilator management | Mechanical ventilation
Respiratory therapy
Radiography | X-ray
MRI
CT scanning | CT scan
Ultrasound | Sonography
Personal care
Home care | Domiciliary care | Home health
Long-term care
Person-centred care | Patient-centred care
Activities of daily living | ADLs
Moving and handling | Manual handling
Safeguarding
Child protection
Childcare?? | Child care??
Disability support
Mental health?? | Mental health care
Counselling
Cognitive behavioural therapy | CBT
Psychotherapy
Motivational interviewing
Crisis intervention
De-escalation
Substance abuse treatment | Addiction treatment
Applied behaviour analysis | ABA therapy
Social work
Physiotherapy | Physical therapy
Occupational therapy
Speech therapy | Speech and language therapy
Rehabilitation
Massage therapy
Nutrition??
Dietetics
Pharmacology
Dispensing
Compounding??
Dental assisting | Dental nursing
Dental hygiene
Medical terminology
Medical coding
Medical billing
ICD-10
CPT coding
Electronic health records | EHR | EMR | Electronic medical record | Electronic health record
Epic?? | Epic Systems
Cerner
Meditech
Clinical documentation | Charting??
HIPAA
Telehealth | Telemedicine
Public health
Veterinary care
Animal care | Animal husbandry
Personal training
`;
