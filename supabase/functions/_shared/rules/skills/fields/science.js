export const science = `
Research??
Quantitative research | Quantitative analysis
Qualitative research | Qualitative analysis
Experimental design | Design of experiments
Survey design
Data collection
Literature review
Scientific writing
Science communication
Fieldwork | Field work | Field research
Laboratory techniques | Lab techniques | Laboratory skills
Laboratory management | Lab management
Laboratory safety | Lab safety
Good Laboratory Practice | GLP?
Good Clinical Practice
LIMS
Sample preparation
Specimen preparation
Aseptic technique
Cell culture | Tissue culture
PCR
qPCR | RT-qPCR
DNA extraction
DNA sequencing
Next-generation sequencing | NGS
CRISPR
Western blotting | Western blot
ELISA?
Flow cytometry
Gel electrophoresis
Microscopy
Histology
Chromatography
HPLC
Mass spectrometry
Spectroscopy
NMR
Titration
Protein purification
Assay development
Biology??
Molecular biology
Microbiology
Biochemistry
Chemistry??
Analytical chemistry
Organic chemistry
Physics??
Genetics
Genomics
Immunology
Neuroscience
Toxicology
Bioinformatics
Biostatistics
Biotechnology
Epidemiology
Clinical research
Clinical trials | Clinical trial
Pharmacovigilance
Drug discovery
Ecology??
Evolutionary biology
Botany
Zoology
Entomology
Marine biology
Oceanography
Geology
Palaeontology
Taxonomy
Systematics
Phylogenetics
Biodiversity informatics
Conservation??
Environmental science
Environmental monitoring
Environmental impact assessment
Hydrology
Agronomy
GIS | Geographic information systems
ArcGIS
QGIS
Remote sensing
LaTeX?
`;
