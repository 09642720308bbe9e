/** What a maintenance van carries besides its trade's parts. The format is described in `rules.ts`. */
export const HARDWARE_RULES = `
# Doors and cabinets
cupboard => cabinet
door knob, door handle, lockset, door lock ~> knob, lever, deadbolt, handleset
keyless, keypad, combination ~> electronic, keypad, keyless
door stop, door stopper, door bumper
weather strip, weatherstripping, weather seal, door seal
door sweep, door bottom
drawer slide, drawer glide, drawer runner, drawer track
handle ~> pull
doorbell, door chime
peephole, door viewer
latch, catch ~> latch, catch
caster, castor
wheel ~> caster, roller

# Fasteners
lag bolt, lag screw
bolt ~> screw
phillips, philips
torx, star drive, 6 lobe
eye bolt, screw eye, eye screw, eye hook
lock nut, nylock, nylon insert
wall anchor, wall plug ~> anchor
galvanized ~> zinc
zinc ~> galvanized
rust proof ~> stainless, galvanized

# Materials and finishes
wooden => wood
cement, concrete, masonry, brick, mortar ~> concrete, masonry
plastic ~> poly, polyethylene, vinyl, nylon
silver ~> chrome, nickel, stainless
gold ~> brass
beige, cream, off white ~> almond, ivory, biscuit
transparent, see through => clear
brushed nickel, satin nickel
glue ~> adhesive
adhesive ~> glue
spray foam, expanding foam, foam sealant, great stuff
spackle, spackling, patching compound
lube, lubricant, grease ~> lubricant, grease
drain cleaner, drain opener, clog remover, drano, unclogger

# Appliances and lights
fridge => refrigerator
stove, range, oven, cooktop ~> range, stove, oven
range hood, vent hood, stove hood, exhaust hood
washer ~> washing machine
washing machine ~> washer
space heater, portable heater, room heater
exhaust ~> vent, ventilation
vent ~> exhaust, ventilation
cap, hood ~> cap, hood
indoor, interior, inside
outside ~> outdoor
cordless, wireless, battery operated ~> cordless, wireless, battery
fixture, lamp, lighting ~> light
fluorescent ~> cfl
power strip, outlet strip, multi outlet
extension cord, drop cord
shower head, shower sprayer
hand shower, handheld shower, shower wand
`;
