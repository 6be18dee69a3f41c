"""Renders the models of generateThumbnails.js with Cycles, from one camera angle.

Usage: blender --background --python render_thumbnails.py -- JOB.json
"""

import json
import sys

import bpy
from mathutils import Vector

# Blender's z axis points up, and a model faces -y.
CAMERA_DIRECTION = Vector((0.5, -1, 0.52)).normalized()
KEY_LIGHT_DIRECTION = Vector((-0.75, -0.55, 1)).normalized()
FRAME_MARGIN = 1.1

# Radiance along a tilted axis, from below (0) to above (1). The dark band gives chrome its outline.
SKY_STOPS = [(0, 0.6), (0.11, 0.8), (0.16, 0.03), (0.24, 0.06), (0.33, 0.75), (1, 0.64)]


def convert_vectors(values):
    return [Vector((values[i], -values[i + 2], values[i + 1])) for i in range(0, len(values), 3)]


def create_material(job, description):
    material = bpy.data.materials.new("part")
    material.use_nodes = True
    tree = material.node_tree
    inputs = tree.nodes["Principled BSDF"].inputs
    inputs["Base Color"].default_value = (*description["colour"], 1)
    inputs["Roughness"].default_value = description["roughness"]
    inputs["Metallic"].default_value = description["metalness"]
    # A studio has nothing to reflect, so glass and mirrors take a tint instead.
    if description["kind"] in ("glass", "mirror"):
        inputs["Base Color"].default_value = (0.6, 0.76, 0.84, 1)
        inputs["Metallic"].default_value = 0
        inputs["Alpha"].default_value = 0.3 if description["kind"] == "glass" else 1
    if description["isWood"]:
        texture = tree.nodes.new("ShaderNodeTexImage")
        texture.image = bpy.data.images.load(job["woodPath"], check_existing=True)
        tree.links.new(texture.outputs["Color"], inputs["Base Color"])
    return material


def add_object(name, data):
    instance = bpy.data.objects.new(name, data)
    bpy.context.scene.collection.objects.link(instance)
    return instance


def add_part(job, part):
    indices, uvs = part["indices"], part["uvs"]
    mesh = bpy.data.meshes.new("part")
    triangles = [indices[i : i + 3] for i in range(0, len(indices), 3)]
    mesh.from_pydata(convert_vectors(part["positions"]), [], triangles)
    mesh.uv_layers.new().data.foreach_set("uv", [uvs[2 * index + axis] for index in indices for axis in (0, 1)])
    mesh.polygons.foreach_set("use_smooth", [True] * len(triangles))
    mesh.use_auto_smooth = True
    mesh.normals_split_custom_set_from_vertices(convert_vectors(part["normals"]))
    mesh.materials.append(create_material(job, part["material"]))
    return add_object("part", mesh)


def set_up_studio(job):
    bpy.ops.wm.read_factory_settings(use_empty=True)
    scene = bpy.context.scene
    scene.render.engine = "CYCLES"
    scene.cycles.samples = job["sampleCount"]
    scene.cycles.use_denoising = False
    scene.cycles.diffuse_bounces = 3
    scene.cycles.glossy_bounces = 10
    scene.cycles.caustics_reflective = False
    scene.render.film_transparent = True
    scene.render.resolution_x = job["widthPx"]
    scene.render.resolution_y = job["heightPx"]
    scene.view_settings.view_transform = "Standard"

    scene.world = bpy.data.worlds.new("studio")
    scene.world.use_nodes = True
    scene.world.cycles.sampling_method = "NONE"
    tree = scene.world.node_tree
    elevation = tree.nodes.new("ShaderNodeVectorMath")
    elevation.operation = "DOT_PRODUCT"
    elevation.inputs[1].default_value = (-0.27, 0.12, 0.4)
    offset = tree.nodes.new("ShaderNodeMath")
    offset.inputs[1].default_value = 0.5
    ramp = tree.nodes.new("ShaderNodeValToRGB")
    stops = ramp.color_ramp.elements
    for position, _ in SKY_STOPS[1:-1]:
        stops.new(position)
    for stop, (_, radiance) in zip(stops, SKY_STOPS):
        stop.color = (radiance, radiance, radiance * 1.03, 1)
    tree.links.new(tree.nodes.new("ShaderNodeTexCoord").outputs["Generated"], elevation.inputs[0])
    tree.links.new(elevation.outputs["Value"], offset.inputs[0])
    tree.links.new(offset.outputs[0], ramp.inputs[0])
    tree.links.new(ramp.outputs["Color"], tree.nodes["Background"].inputs["Color"])

    light = add_object("key", bpy.data.lights.new("key", "SUN"))
    light.data.energy = 1.0
    light.data.angle = 0.7
    light.rotation_euler = KEY_LIGHT_DIRECTION.to_track_quat("Z", "Y").to_euler()

    scene.camera = add_object("camera", bpy.data.cameras.new("camera"))
    scene.camera.data.type = "ORTHO"
    scene.camera.rotation_euler = CAMERA_DIRECTION.to_track_quat("Z", "Y").to_euler()
    return scene


def frame_objects(scene, objects):
    rotation = scene.camera.rotation_euler.to_matrix()
    inverse = rotation.transposed()
    points = [inverse @ vertex.co for instance in objects for vertex in instance.data.vertices]
    low, high = (Vector([bound(point[axis] for point in points) for axis in range(3)]) for bound in (min, max))
    size = high - low
    aspect = scene.render.resolution_x / scene.render.resolution_y
    scene.camera.data.ortho_scale = max(size.x, size.y * aspect) * FRAME_MARGIN
    scene.camera.location = rotation @ ((low + high) / 2 + Vector((0, 0, 5)))


def render_thumbnails(job):
    scene = set_up_studio(job)
    for model in job["models"]:
        objects = [add_part(job, part) for part in model["parts"]]
        frame_objects(scene, objects)
        scene.render.filepath = f"{job['outputDirectory']}/{model['id']}.png"
        bpy.ops.render.render(write_still=True)
        for instance in objects:
            bpy.data.objects.remove(instance)


with open(sys.argv[-1], encoding="utf-8") as job_file:
    render_thumbnails(json.load(job_file))
