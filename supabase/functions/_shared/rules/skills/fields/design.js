export const design = `
Figma
Sketch??
Adobe XD
InVision
Framer??
Webflow
Miro?
Canva
Adobe Creative Cloud | Adobe Creative Suite | Creative Suite
Photoshop | Adobe Photoshop
Illustrator?? | Adobe Illustrator
InDesign | Adobe InDesign
Lightroom | Adobe Lightroom
After Effects? | Adobe After Effects
Premiere Pro | Adobe Premiere | Adobe Premiere Pro
Adobe Animate
Final Cut Pro | Final Cut?
DaVinci Resolve
Avid Media Composer
Pro Tools
Logic Pro
Ableton Live | Ableton
Blender?
Maya?? | Autodesk Maya
3ds Max
Cinema 4D
ZBrush
Houdini?
Toon Boom | Toon Boom Harmony
Procreate?
CorelDRAW
UX design | UX | User experience design
UI design | UI?? | User interface design
Interaction design
Product design
Service design
Visual design
Graphic design
Web design
Responsive design
Design systems | Design system
Design thinking
User research | UX research
Usability testing | User testing
Information architecture
Wireframing | Wireframes
Prototyping
Typography
Illustration??
Logo design
Print design
Packaging design
Layout design
Colour theory
Art direction
Creative direction
Animation
2D animation
3D animation
3D modelling
Character design
Storyboarding | Storyboards
Motion graphics | Motion design
Visual effects | VFX
Video editing
Video production
Videography
Photography
Photo editing | Retouching
Sound design
Audio editing
Game design
Interior design
Fashion design
Pattern making | Pattern cutting
Industrial design
`;
