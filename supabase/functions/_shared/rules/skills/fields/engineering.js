export const engineering = `
Mechanical engineering
Electrical engineering
Civil engineering
Structural engineering
Chemical engineering
Process engineering
Systems engineering
Industrial engineering
Manufacturing engineering
Environmental engineering
Geotechnical engineering
Aerospace engineering
Biomedical engineering
Reliability engineering
CAD? | Computer-aided design
CAM??
AutoCAD
Civil 3D
SolidWorks
CATIA
Creo?
Siemens NX
Autodesk Inventor
Fusion 360
Revit
BIM | Building information modelling
SketchUp
Rhino??
MicroStation
Navisworks
ANSYS
Abaqus
COMSOL
Simulink
LabVIEW
Finite element analysis | FEA
Computational fluid dynamics | CFD
GD&T
Technical drawing
Mechanical design
Structural analysis
Thermodynamics
Fluid mechanics
Heat transfer
Materials science
3D printing | Additive manufacturing
Design for manufacturing | DFM
Electronics??
Circuit design
PCB design | PCB layout
Altium | Altium Designer
FPGA
VHDL
Verilog | SystemVerilog
Microcontrollers | Microcontroller
Arduino
Raspberry Pi
Signal processing
RF engineering
Power systems
Power electronics
Control systems
PLC programming | PLC?? | PLCs
SCADA
Instrumentation??
Robotics
ROS?
Automation??
Mechatronics
Calibration
Metrology
Land surveying | Surveying??
Renewable energy
Water treatment
FMEA
HAZOP
Commissioning??
`;
